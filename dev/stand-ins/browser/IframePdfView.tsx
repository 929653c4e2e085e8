import type { JSX } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../../src/services/views/views';

export function IframePdfView({ uri, style }: PdfViewProps): JSX.Element {
  const viewerUrl = new URL(uri);
  viewerUrl.hash = 'toolbar=0&navpanes=0&view=FitH';

  return (
    <View style={style}>
      <iframe title="PDF" src={viewerUrl.href} style={iframeStyle} />
    </View>
  );
}

const iframeStyle = { flex: 1, border: 0 };
