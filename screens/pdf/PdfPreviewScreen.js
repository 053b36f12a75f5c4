import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import PrintedPage from '../../components/pdf/PrintedPage';
import SummaryPreview from '../../components/pdf/SummaryPreview';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import Inline from '../../components/ui/Inline';
import Message from '../../components/ui/Message';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import ScrollBody from '../../components/ui/ScrollBody';
import Text from '../../components/ui/Text';
import { useShowToast } from '../../components/ui/Toast';
import useAnnouncement from '../../components/ui/useAnnouncement';
import useAsyncAction from '../../components/ui/useAsyncAction';
import useIsMounted from '../../components/ui/useIsMounted';
import useSaveErrorHandler from '../../components/ui/useSaveErrorHandler';
import { formatDateTime } from '../../format/dates';
import { joinParts } from '../../format/quantities';
import { buildPdfFileName, buildSummary } from '../../format/summary';
import { buildSummaryHtml } from '../../format/summaryHtml';
import { t } from '../../i18n';
import { LockedError } from '../../services/appLock';
import { captureChart } from '../../services/chartImage';
import { now, useNow } from '../../services/clock';
import { newId } from '../../services/ids';
import { savePdf, sharePdf } from '../../services/pdfExport';
import { getExportStatus } from '../../store/exportStatus';
import { useActions, useRecord, useSettings } from '../../store/hooks';

/** Android's share sheet and a browser's print dialog cannot say whether the PDF left. */
function ArrivalQuestion({ record, onAnswered }) {
  const { markExported } = useActions();
  const showToast = useShowToast();
  const { run, busy, error } = useAsyncAction();

  async function confirm() {
    await markExported(record);
    showToast(t('pdf.outcome.confirmed'));
    onAnswered();
  }

  function deny() {
    showToast(t('pdf.outcome.notSent'), 'amber');
    onAnswered();
  }

  return (
    <Notice
      icon="help-circle-outline"
      title={t('pdf.arrived.question')}
      lines={[t('pdf.arrived.hint')]}
      {...useAnnouncement(t('pdf.arrived.question'))}
    >
      <Message text={error} />
      <Inline>
        <Button
          testID="pdf-arrived"
          kind="tile"
          guarded
          label={t('pdf.arrived.yes')}
          busy={busy}
          style={styles.answer}
          onPress={() => run(confirm)}
        />
        <Button
          testID="pdf-not-arrived"
          kind="tile"
          label={t('pdf.arrived.no')}
          style={styles.answer}
          onPress={deny}
        />
      </Inline>
    </Notice>
  );
}

export default function PdfPreviewScreen({ route: { params } }) {
  const showToast = useShowToast();
  const { markExported } = useActions();
  const record = useRecord(params.patientId);
  const { patient, weights, feeds } = record;
  const settings = useSettings();
  const thisMinute = useNow();
  // 'unconfirmed' or 'locked': an outcome that needs more than a toast.
  const [outcome, setOutcome] = useState(null);
  const summary = buildSummary({ patient, weights, feeds, settings, now: thisMinute });

  const scroller = useRef(null);
  const chart = useRef(null);
  const buildHtml = async () => buildSummaryHtml(summary, await captureChart(chart.current));
  const isWanted = useIsMounted();
  const { run, busy } = useAsyncAction();
  const handleError = useSaveErrorHandler(() => showToast(t('pdf.outcome.notRecorded'), 'amber'));

  async function deliverPdf(deliver, onReady) {
    // iOS can capture a view that is off screen as blank.
    scroller.current.scrollIntoView(chart.current);
    const html = await buildHtml();
    if (!isWanted()) throw new Error('cancelled');
    return deliver({ html, name: buildPdfFileName(now(), newId().slice(0, 4)), isWanted, onReady });
  }

  function handleDelivered(result) {
    if (result === 'unconfirmed') return setOutcome(result);
    return markExported(record).then(() => showToast(t(`pdf.outcome.${result}`)), handleError);
  }

  function handleNotSent(error) {
    if (error instanceof TypeError || error instanceof ReferenceError) return handleError(error);
    if (error instanceof LockedError) setOutcome('locked');
    return showToast(t('pdf.outcome.notSent'), 'amber');
  }

  // The buttons come back once the share sheet is up, since iOS may never say that it closed.
  const start = (deliver) =>
    run(
      () =>
        new Promise((free) => {
          setOutcome(null);
          deliverPdf(deliver, free).then(handleDelivered, handleNotSent).then(free);
        }),
    );

  const status = joinParts(
    t(`exportStatus.${getExportStatus(record)}`),
    patient.exportedAt && t('pdf.exported', { time: formatDateTime(patient.exportedAt) }),
  );
  const footer = (
    <>
      {outcome === 'locked' && <Message tone="amber" text={t('pdf.locked')} />}
      {outcome === 'unconfirmed' ? (
        <ArrivalQuestion record={record} onAnswered={() => setOutcome(null)} />
      ) : (
        <Text variant="caption" muted centered>
          {t('pdf.warning')}
        </Text>
      )}
      <Button
        testID="pdf-share"
        guarded
        icon="share-outline"
        label={t('pdf.share')}
        busy={busy}
        onPress={() => start(sharePdf)}
      />
      <Button
        testID="pdf-save"
        guarded
        kind="text"
        icon="folder-outline"
        label={t('pdf.save')}
        disabled={busy}
        onPress={() => start(savePdf)}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={t('pdf.title')} subtitle={status} subtitleTestID="export-status" />}
      footer={footer}
    >
      <ScrollBody ref={scroller}>
        <SummaryPreview summary={summary} chartRef={chart} />
        <PrintedPage buildHtml={buildHtml} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
});
