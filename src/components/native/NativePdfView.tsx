import type { JSX } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../services/views/views';

export function NativePdfView({
  uri,
  onError,
  style,
}: PdfViewProps): JSX.Element {
  return (
    <Pdf
      source={{ uri, cache: false }}
      // The library's default accepts any TLS certificate.
      trustAllCerts={false}
      onError={onError}
      style={style}
    />
  );
}
