import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { range } from '@/domain/numbers';
import { useLocale } from '@/hooks/use-locale';

import { Button, ChoicePill } from '../../ui/button';
import { layout } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';

interface HourButtonProps {
  label: string;
  /** The first of the 24 hours on offer. */
  first: number;
  hour: number;
  onChange: (hour: number) => void;
}

export function HourButton({ label, first, hour, onChange }: HourButtonProps): ReactNode {
  const { format } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const choose = (next: number): void => {
    setIsOpen(false);
    onChange(next);
  };
  return (
    <>
      <Button
        pill
        look="outline"
        label={format.fullHour(hour)}
        aria-label={`${label}, ${format.fullHour(hour)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label} style={layout.wrap}>
            {range(first, first + 24).map((each) => (
              <ChoicePill
                key={each}
                label={format.fullHour(each)}
                isChosen={each === hour}
                onPress={() => choose(each)}
                style={styles.hour}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hour: { flexGrow: 1, width: '21%', paddingHorizontal: 0 } });
