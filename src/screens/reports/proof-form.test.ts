import { i18n } from '../../i18n/i18n';
import { buildProofSchema, getDefaultDates } from './proof-form';

function getErrorMessage(startDate: string, endDate: string) {
  const values = { siteId: 'site', startDate, endDate };
  return buildProofSchema(i18n.t).safeParse(values).error?.issues[0]?.message;
}

describe('buildProofSchema', () => {
  it.each(['2027-03-01', '2027-03-31'])('accepts 1 March to %s', endDate => {
    expect(getErrorMessage('2027-03-01', endDate)).toBeUndefined();
  });

  it('refuses 32 days', () => {
    expect(getErrorMessage('2027-03-01', '2027-04-01')).toBe(
      'Choose a period of at most 31 days.',
    );
  });

  it('refuses an endDate before startDate', () => {
    expect(getErrorMessage('2027-03-02', '2027-03-01')).toBe(
      'Choose an end date on or after the start date.',
    );
  });
});

describe('getDefaultDates', () => {
  it('covers the whole of a past month', () => {
    expect(getDefaultDates('2027-03-10', '2027-02')).toEqual({
      startDate: '2027-02-01',
      endDate: '2027-02-28',
    });
  });

  it('ends today in the current month', () => {
    expect(getDefaultDates('2027-03-10')).toEqual({
      startDate: '2027-03-01',
      endDate: '2027-03-10',
    });
  });
});
