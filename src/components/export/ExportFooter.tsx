import Download from 'lucide-react-native/icons/download';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { NO_SPACE_MESSAGE } from '../../modules/export/exportFiles';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { colors, spacing } from '../theme';
import type { Delivery, Destination, ExportControls, ReadyExport } from './useExport';

const DELIVERY_MESSAGES: Record<Destination, Record<Delivery['result'], string>> = {
  share: {
    pending: 'Your export is ready.',
    completed: 'Your export was shared.',
    cancelled: 'Not shared. Your export is still ready.',
    failed: 'Sharing failed – try again',
  },
  save: {
    pending: 'Saving your export…',
    completed: 'Your export was saved.',
    cancelled: 'Not saved. Your export is still ready.',
    failed: 'Saving failed – try again',
  },
};

export function isSaving(state: ExportControls['state']): boolean {
  return (
    state?.status === 'ready' &&
    state.delivery.destination === 'save' &&
    state.delivery.result === 'pending'
  );
}

interface ReadyProps {
  ready: ReadyExport;
  onDeliver: (destination: Destination) => void;
}

function ReadyActions({ ready, onDeliver }: ReadyProps): ReactElement {
  const { share } = useServices();
  const { destination, result } = ready.delivery;
  const { warning } = ready.files;
  const message = DELIVERY_MESSAGES[destination][result];
  return (
    <>
      <Notice
        tone={result === 'failed' ? 'error' : 'info'}
        text={warning === null ? message : `${message}\n${warning}`}
      />
      <View style={styles.buttons}>
        <Button
          variant="primary"
          icon={Share}
          label="Share again"
          disabled={isSaving(ready)}
          onPress={() => onDeliver('share')}
          style={styles.button}
        />
        {share.saveFiles && (
          <Button
            icon={Download}
            label="Save to device"
            isBusy={isSaving(ready)}
            onPress={() => onDeliver('save')}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

/** Says how the export went, and offers what can follow. */
export function ExportFooter({ controls }: { controls: ExportControls }): ReactElement | null {
  const { state, startExport, resetExport, deliverFiles } = controls;
  switch (state?.status) {
    case 'running':
      return <Button label="Cancel" onPress={resetExport} />;
    case 'ready':
      return (
        <ReadyActions ready={state} onDeliver={destination => deliverFiles(state, destination)} />
      );
    case 'failed':
      return (
        <>
          <Notice tone="error" text={state.message} />
          {state.message === NO_SPACE_MESSAGE && (
            <Text variant="caption" color={colors.secondaryText} style={styles.hint}>
              Free some space on this device, or export less.
            </Text>
          )}
          <Button
            variant="primary"
            icon={RotateCcw}
            label="Try again"
            onPress={() => startExport(state.format)}
          />
        </>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  hint: { paddingVertical: spacing.xs, textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
