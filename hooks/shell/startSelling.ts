import { requireSignIn } from '../account/requireSignIn';
import { openScreen } from './navigation';

export const startSelling = (): void => requireSignIn(() => openScreen('Sell'));
