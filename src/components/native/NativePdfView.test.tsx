import { render, screen } from '@testing-library/react-native';
import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

it('shows the local file without the cache or relaxed TLS checks', () => {
  render(<NativePdfView uri="file:///report.pdf" onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///report.pdf', cache: false },
    trustAllCerts: false,
  });
});
