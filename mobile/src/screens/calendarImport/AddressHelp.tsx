import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Badge } from '../../components/Chip';
import { Inline } from '../../components/layout';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';

const STEPS = [
  'Open calendar.google.com in a browser. The address isn’t in Google’s phone app.',
  'Open Settings, and choose your calendar under “Settings for my calendars”.',
  'Under “Integrate calendar”, copy “Secret address in iCal format”.',
];

const styles = StyleSheet.create({ step: { alignItems: 'baseline' } });

/** A row that opens the help. */
export function AddressHelp(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  function openPhoneSync(): void {
    setOpen(false);
    go('CalendarSettings');
  }
  return (
    <>
      <Row icon="help-circle-outline" title="Where do I find the address?" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Finding the address" onClose={() => setOpen(false)}>
          {STEPS.map((step, index) => (
            <Inline key={step} gap="md" style={styles.step}>
              <Badge count={index + 1} tone="accent" />
              <Text>{step}</Text>
            </Inline>
          ))}
          <Callout
            kind="quiet"
            icon="briefcase-outline"
            lead="Not there?"
            text="A workplace or school can hide it. Export the calendar instead, and import the file."
          />
          <Callout
            kind="quiet"
            icon="people-outline"
            lead="Google’s Family calendar"
            text="may have no secret address. Bring it in from your phone’s calendar instead."
          >
            <LinkButton label="Set up" spokenLabel="Set up phone calendar sync" onPress={openPhoneSync} />
          </Callout>
          <Callout
            kind="quiet"
            icon="lock-closed-outline"
            lead="Private events stay yours,"
            text="even in a calendar that you share. Invitations that you declined are left out."
          />
        </Sheet>
      )}
    </>
  );
}
