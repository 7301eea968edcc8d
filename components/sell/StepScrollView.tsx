import {
  type ComponentRef,
  createContext,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/metrics';
import type { FormField } from '@/domain/sell/listingForm';
import type { InvalidField } from '@/domain/sell/steps';
import { useReducedMotion } from '@/hooks/theme/useReducedMotion';
import { Column } from '../layout/Column';

type ViewHandle = ComponentRef<typeof View>;

const ScrollRequestContext = createContext<{
  field: FormField;
  scrollToView(view: ViewHandle): void;
} | null>(null);

/** Body of a step. Scrolls to the `FieldAnchor` of `invalidField` whenever that prop changes. */
export function StepScrollView({
  invalidField,
  children,
}: {
  invalidField: InvalidField | null;
  children: ReactNode;
}) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewHandle>(null);
  const isAnimated = !useReducedMotion();

  const scrollRequest = useMemo(
    () =>
      invalidField && {
        field: invalidField.field,
        scrollToView(view: ViewHandle) {
          if (!contentRef.current) return;
          view.measureLayout(contentRef.current, (_x, y) =>
            scrollRef.current?.scrollTo({ y: y - space.lg, animated: isAnimated }),
          );
        },
      },
    [invalidField, isAnimated],
  );

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false}>
        <Column width="form" style={styles.content}>
          <ScrollRequestContext value={scrollRequest}>{children}</ScrollRequestContext>
        </Column>
      </View>
    </ScrollView>
  );
}

export function FieldAnchor({ field, children }: { field: FormField; children: ReactNode }) {
  const viewRef = useRef<ViewHandle>(null);
  const request = use(ScrollRequestContext);
  useEffect(() => {
    if (request?.field === field && viewRef.current) request.scrollToView(viewRef.current);
  }, [request, field]);
  return (
    <View ref={viewRef} collapsable={false} style={styles.anchor}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.lg, paddingBottom: space.xl },
  anchor: { gap: space.sm },
});
