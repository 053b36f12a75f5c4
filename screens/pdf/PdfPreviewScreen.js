import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import PrintedPage from '../../components/pdf/PrintedPage';
import SummaryPreview from '../../components/pdf/SummaryPreview';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import Message from '../../components/ui/Message';
import Screen from '../../components/ui/Screen';
import ScrollBody from '../../components/ui/ScrollBody';
import Text from '../../components/ui/Text';
import { useShowToast } from '../../components/ui/Toast';
import useAsyncAction from '../../components/ui/useAsyncAction';
import { buildPdfFileName, buildSummary } from '../../format/summary';
import { buildSummaryHtml } from '../../format/summaryHtml';
import { LockedError } from '../../services/appLock';
import { captureChart } from '../../services/chartImage';
import { now, useNow } from '../../services/clock';
import { newId } from '../../services/ids';
import { savePdf, sharePdf } from '../../services/pdfExport';
import { useActions, useRecord, useSettings } from '../../store/hooks';

// These outcomes do not confirm that the PDF went anywhere.
const OUTCOME_TONES = { handedOver: 'neutral', printed: 'neutral' };

export default function PdfPreviewScreen({ route: { params } }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { markExported } = useActions();
  const record = useRecord(params.patientId);
  const { patient, weights, feeds } = record;
  const [wasLocked, setWasLocked] = useState(false);
  const settings = useSettings();
  const thisMinute = useNow();
  const summary = buildSummary({ patient, weights, feeds, settings, now: thisMinute });

  const scroller = useRef(null);
  const chart = useRef(null);
  const buildHtml = async () => buildSummaryHtml(summary, await captureChart(chart.current));

  const { run, busy } = useAsyncAction();
  async function send(deliver, onReady) {
    setWasLocked(false);
    try {
      // iOS can capture a view that is off screen as blank.
      scroller.current.scrollIntoView(chart.current);
      const name = buildPdfFileName(now(), newId().slice(0, 4));
      const outcome = await deliver({ html: await buildHtml(), name, onReady });
      showToast(t(`pdf.outcome.${outcome}`), OUTCOME_TONES[outcome]);
      // If this is not stored, the PDF only goes on reading as out of date.
      markExported(record).catch(() => {});
    } catch (error) {
      // A toast would fade under the lock.
      setWasLocked(error instanceof LockedError);
      showToast(t('pdf.outcome.notSent'), 'amber');
    }
  }
  // The buttons come back once the share sheet is up, since iOS may never say that it closed.
  const start = (deliver) => run(() => new Promise((free) => send(deliver, free).then(free)));

  const footer = (
    <>
      {wasLocked && <Message tone="amber" text={t('pdf.locked')} />}
      <Text variant="caption" muted centered>
        {t('pdf.warning')}
      </Text>
      <Button
        testID="pdf-share"
        icon="share-outline"
        label={t('pdf.share')}
        busy={busy}
        onPress={() => start(sharePdf)}
      />
      <Button
        testID="pdf-save"
        kind="text"
        icon="folder-outline"
        label={t('pdf.save')}
        disabled={busy}
        onPress={() => start(savePdf)}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('pdf.title')} />} footer={footer}>
      <ScrollBody ref={scroller}>
        <SummaryPreview summary={summary} chartRef={chart} />
        <PrintedPage buildHtml={buildHtml} />
      </ScrollBody>
    </Screen>
  );
}
