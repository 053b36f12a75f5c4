import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { PAGE } from '../../format/summaryLayout';
import { t } from '../../i18n';
import { colors, space } from '../../theme';
import useChartWidth from '../chart/useChartWidth';
import Text from '../ui/Text';

/** The HTML that a phone would print, scaled to fit. The browser's print dialog prints this frame. */
export default function PrintedPage({ buildHtml }) {
  const [html, setHtml] = useState();
  const width = useChartWidth();
  const size = { width, height: (width * PAGE.height) / PAGE.width };

  useEffect(() => void buildHtml().then(setHtml), [buildHtml]);

  const frameStyle = {
    ...PAGE,
    flex: 'none',
    border: 0,
    background: colors.card,
    transform: `scale(${size.width / PAGE.width})`,
    transformOrigin: '0 0',
  };
  return (
    <View style={{ gap: space.sm }}>
      <Text variant="label" heading={2}>
        {t('pdf.page')}
      </Text>
      <View style={[size, { alignSelf: 'center', overflow: 'hidden' }]}>
        {html && (
          <iframe
            id="pdf-frame"
            data-testid="pdf-frame"
            title={t('pdf.page')}
            srcDoc={html}
            style={frameStyle}
          />
        )}
      </View>
    </View>
  );
}
