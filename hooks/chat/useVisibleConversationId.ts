import { create } from 'zustand';

/** Id of the conversation that is focused and in the foreground, if any. */
export const useVisibleConversationId = create<string | null>(() => null);
