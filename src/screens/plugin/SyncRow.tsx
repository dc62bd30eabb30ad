import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { TuningToggle } from '../../components/TuningToggle';
import { InstanceOptions } from './InstanceOptions';
import { SyncSwitch } from './SyncSwitch';

/** A narrow panel's sync switch, with the other settings in a sheet. */
export function SyncRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.flexible}>
        <SyncSwitch />
      </View>
      <IconButton icon={SlidersHorizontal} label="Options" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Options" onClose={() => setIsSheetOpen(false)}>
          <View style={styles.row}>
            <Text variant="control" style={styles.flexible}>
              Tuning
            </Text>
            <TuningToggle />
          </View>
          <InstanceOptions />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexible: { flex: 1 },
});
