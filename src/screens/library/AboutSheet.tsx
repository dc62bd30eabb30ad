import ExternalLink from 'lucide-react-native/icons/external-link';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { GongEmblem } from '../../components/GongEmblem';
import { MenuRow } from '../../components/MenuSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { useShowMessage } from '../../context/MessageProvider';
import licenses from '../../modules/library/licenses.json';

const RECORDINGS_ADDRESS = 'github.com/Digitopia/CDM-GAMELAN-SAMPLE-LIBRARY';

interface License {
  readonly title: string;
  readonly paragraphs: readonly string[];
}

const RECORDINGS_LICENSE: License = {
  title: 'Artistic License 2.0',
  paragraphs: licenses.artistic,
};

const FONTS_LICENSE: License = {
  title: 'SIL Open Font License 1.1',
  paragraphs: [
    'Copyright 2018 The Fraunces Project Authors (https://github.com/undercasetype/Fraunces)',
    'Copyright 2020 The Plus Jakarta Sans Project Authors (https://github.com/tokotype/PlusJakartaSans)',
    ...licenses.openFont,
  ],
};

function Paragraph({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="detail" color={colors.secondaryText}>
      {children}
    </Text>
  );
}

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

export function AboutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const showMessage = useShowMessage();
  const [shownLicense, setShownLicense] = useState<License | null>(null);

  const openRecordingsPage = (): Promise<unknown> =>
    Linking.openURL(`https://${RECORDINGS_ADDRESS}`).catch(() =>
      showMessage(`Open ${RECORDINGS_ADDRESS} in a browser.`),
    );
  const renderLicenseRow = (license: License): ReactElement => (
    <MenuRow
      item={{ label: license.title, icon: Scale, onPress: () => setShownLicense(license) }}
    />
  );

  return (
    <>
      <Sheet title="About Laras" onClose={onClose}>
        <View style={styles.introduction}>
          <GongEmblem size={84} />
          <Text style={styles.introductionText}>
            Laras is the Javanese word for a tuning. Every note in the app is a recording of one
            real gamelan, at its own pitch.
          </Text>
        </View>
        <Section title="Privacy">
          <Paragraph>
            No data is collected. Laras has no account, no analytics and no network connection. Your
            work stays on this device, and in its backups, until you share it.
          </Paragraph>
        </Section>
        <Section title="Recordings">
          <Paragraph>
            The Javanese gamelan of Casa da Música in Porto, published by Digitópia. Recorded by
            Pedro Augusto and Rui Penha, and edited by Pedro Augusto. Copyright © 2014 Digitopia -
            Casa da Música.
          </Paragraph>
          <Paragraph>
            Our copies differ from the originals. They are mono, with room rumble filtered out,
            silence trimmed, long tails shortened and loudness evened out. The large gong’s upper
            tones are raised for small speakers, and up to seven notes may be replaced by another of
            the same pitch from this set. No pitch is changed.
          </Paragraph>
          <View>
            <MenuRow
              item={{
                label: 'The original recordings',
                description: RECORDINGS_ADDRESS,
                icon: ExternalLink,
                onPress: openRecordingsPage,
              }}
            />
            {renderLicenseRow(RECORDINGS_LICENSE)}
          </View>
        </Section>
        <Section title="Fonts">
          <Paragraph>
            Fraunces, by the Fraunces Project Authors, and Plus Jakarta Sans, by the Plus Jakarta
            Sans Project Authors.
          </Paragraph>
          {renderLicenseRow(FONTS_LICENSE)}
        </Section>
      </Sheet>
      {shownLicense && (
        <Sheet title={shownLicense.title} onClose={() => setShownLicense(null)}>
          <View tabIndex={0} style={styles.license}>
            {shownLicense.paragraphs.map((paragraph, index) => (
              <Paragraph key={index}>{paragraph}</Paragraph>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  introductionText: { flex: 1 },
  section: { gap: spacing.sm },
  license: { gap: spacing.md },
});
