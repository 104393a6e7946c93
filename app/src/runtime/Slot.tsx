import type { ComponentType, ReactNode } from 'react';
import { useFeatures, type SlotProps } from './feature';

interface Props<Name extends keyof SlotProps> {
  name: Name;
  props: SlotProps[Name];
}

/** Renders what other features contribute at `name`, so that this feature need not import them. */
export function Slot<Name extends keyof SlotProps>({ name, props }: Props<Name>): ReactNode {
  return useFeatures().map((feature, index) => {
    const Component = feature.slots?.[name] as ComponentType<object> | undefined;
    return Component && <Component key={index} {...props} />;
  });
}
