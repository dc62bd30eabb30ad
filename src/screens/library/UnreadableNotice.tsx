import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useLibraryContext } from '../../components/library/LibraryContext';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { selectUnreadableRecords } from '../../modules/library/librarySlice';
import {
  deleteDamagedRecords,
  describeUnreadableRecord,
} from '../../modules/library/unreadableRecords';
import { formatCount } from '../../utils/text';

/** Reports the stored records that could not be read, with a sheet that says why. */
export function UnreadableNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectUnreadableRecords);
  const { askChoice, attemptWrite } = useLibraryContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (records.length === 0) {
    return null;
  }

  const damagedCount = records.filter(record => record.cause === 'damaged').length;
  const deleteLabel = `Delete ${formatCount(damagedCount, 'damaged item')}`;

  async function deleteDamaged(): Promise<void> {
    setIsSheetOpen(false);
    const choice = await askChoice({
      title: `${deleteLabel}?`,
      message: 'This cannot be undone. The rest of your library stays as it is.',
      choices: [{ label: 'Delete', variant: 'danger' }],
    });
    if (choice) {
      await attemptWrite('The damaged items could not be deleted.', () =>
        dispatch(deleteDamagedRecords()),
      );
    }
  }

  return (
    <>
      <Notice
        tone="error"
        text={`${formatCount(records.length, 'saved item')} could not be read.`}
        action={{ label: 'Details', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <Sheet
          title="Could not be read"
          subtitle="Laras leaves these as they are, and saves new work beside them."
          onClose={() => setIsSheetOpen(false)}
          footer={damagedCount > 0 && <Button label={deleteLabel} onPress={deleteDamaged} />}
        >
          {records.map(record => {
            const { title, advice } = describeUnreadableRecord(record);
            return (
              <View key={record.key} tabIndex={0} style={styles.record}>
                <Text variant="strong">{title}</Text>
                <Text variant="detail" color={colors.secondaryText}>
                  {advice}
                </Text>
              </View>
            );
          })}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  record: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
});
