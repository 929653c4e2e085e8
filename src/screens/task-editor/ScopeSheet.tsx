import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import type { JSX } from 'react';
import { Button } from '../../components/buttons/Button';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import type { EditScope } from './schedule-form';

export interface ScopeSheetProps {
  isVisible: boolean;
  title: string;
  labels: Record<EditScope, string>;
  isDestructive?: boolean;
  onSelect: (scope: EditScope) => void;
  onClose: () => void;
}

export function ScopeSheet({
  labels,
  isDestructive = false,
  onSelect,
  ...sheetProps
}: ScopeSheetProps): JSX.Element {
  const variant = isDestructive ? 'danger' : 'outline';
  return (
    <BottomSheet {...sheetProps}>
      <Button
        variant={variant}
        icon={Calendar}
        label={labels.single}
        onPress={() => onSelect('single')}
      />
      <Button
        variant={variant}
        icon={Repeat}
        label={labels.later}
        onPress={() => onSelect('later')}
      />
    </BottomSheet>
  );
}
