import { counted } from '@porchlight/domain/core/text';
import { doseHistory, dosesWithin, lastDays, tallyDoses, wholeSpan } from '@porchlight/domain/medication/history';
import { doseLogs, medications } from '@porchlight/domain/medication/medication';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Rows } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { IconTile } from '../../components/Icon';
import { Columns } from '../../components/layout';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Segments, type Option } from '../../components/Segments';
import { warn } from '../../components/toast';
import { useDevice } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useIsLoading, useRecords } from '../../state/records';
import { useProfile } from '../../state/spaceRecords';
import { useLook } from '../../theme/look';
import { doctorsReport, REPORT_NAME, type ReportContents } from './doctorsReport';
import { tallyInWords } from './doseWords';

/** So many days up to today, or dates of the person's own. */
type Period = 'all' | number | ReportContents['span'];

const PERIODS: Option<Period>[] = [
  { value: 'all', label: 'All' },
  ...[7, 30, 90].map((days) => ({ value: days, label: `${days} days` })),
];
const PREVIEWED_DOSES = 100;
const DATE_WIDTH = 150;
const styles = StyleSheet.create({ preview: { padding: 0 } });

export function ReportPage(): ReactNode {
  const { Preview, exportPdf } = useDevice().printer;
  const { hues } = useLook();
  const dates = useDates();
  const personName = useProfile().displayName;
  const [all, logs] = [useRecords(medications), useRecords(doseLogs)];
  const isLoading = useIsLoading(doseLogs);
  const [period, setPeriod] = useState<Period>('all');
  const [isBusy, setBusy] = useState(false);

  const history = useMemo(() => doseHistory(all, logs, dates.now), [all, logs, dates.now]);
  const contents = useMemo((): ReportContents => {
    const { today, zone } = dates;
    const chosen = typeof period === 'number' ? lastDays(period, today) : period;
    const span = chosen === 'all' ? wholeSpan(history, today, zone) : chosen;
    return { personName, span, all, doses: dosesWithin(history, span, zone) };
  }, [period, history, all, personName, dates]);
  const preview = useMemo(() => {
    const report = (mostListed?: number): string => doctorsReport(contents, dates, mostListed).html;
    return Preview && <Preview shown={report(PREVIEWED_DOSES)} whole={report} />;
  }, [Preview, contents, dates]);
  const { span, doses } = contents;
  const isBackwards = span.to < span.from;

  async function makePdf(): Promise<void> {
    setBusy(true);
    await exportPdf(doctorsReport(contents, dates)).catch(() => warn('The PDF couldn’t be made. Please try again.'));
    setBusy(false);
  }

  return (
    <Page title="Export for a doctor" subtitle={`${counted(doses.length, 'dose')} on these dates`}>
      <Segments label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      <Columns least={DATE_WIDTH}>
        <DateField label="From" value={span.from} onChange={(from) => setPeriod({ ...span, from })} />
        <DateField
          label="To"
          value={span.to}
          error={isBackwards ? 'This can’t be before the first date.' : undefined}
          onChange={(to) => setPeriod({ ...span, to })}
        />
      </Columns>
      <Button
        icon={Preview ? 'print-outline' : 'share-outline'}
        label={Preview ? 'Print or save as PDF' : 'Share PDF'}
        isBusy={isBusy || isLoading}
        isDisabled={isBackwards}
        onPress={makePdf}
      />
      {Preview ? (
        <Card style={styles.preview}>{preview}</Card>
      ) : (
        <Rows>
          <Row
            leading={<IconTile name="document-text" hue={hues.medication} />}
            title={REPORT_NAME}
            detail={personName}
          />
          <Row title="Your medications" detail="Each with its dose, its times and the share taken" />
          <Row title="Every dose, with its date and time" detail={tallyInWords(tallyDoses(doses))} />
        </Rows>
      )}
    </Page>
  );
}
