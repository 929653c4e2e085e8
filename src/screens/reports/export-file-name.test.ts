import { buildExportFileName } from './export-file-name';

it.each([
  [undefined, 'report-2026-12.pdf'],
  ['Clínica Núñez', 'report-clinica-nunez-2026-12.pdf'],
  ['../100% Tower', 'report-100-tower-2026-12.pdf'],
  ['王府井', 'report-2026-12.pdf'],
])('builds an ASCII name for site %s', (siteName, expected) => {
  expect(
    buildExportFileName({ kind: 'summary_pdf', month: '2026-12' }, siteName),
  ).toBe(expected);
});

it('names an evidence PDF after its dates', () => {
  const dates = { startDate: '2026-12-01', endDate: '2026-12-07' };

  expect(
    buildExportFileName({ kind: 'evidence_pdf', ...dates }, 'Mill Lane'),
  ).toBe('evidence-mill-lane-2026-12-01-2026-12-07.pdf');
});
