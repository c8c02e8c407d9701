import { createNoticeDraft } from '../testing/fixtures';
import { validateEventNotice } from './validateEventNotice';

function validateFields(fields: object, time = '2026-07-08T17:30+02:00') {
  return validateEventNotice(createNoticeDraft(fields), Date.parse(time), 'Europe/Berlin');
}

const createGerman = (title: string, body: string) => ({ texts: { de: { title, body } } });
const createStationIds = (length: number) => Array.from({ length }, (_, index) => `S${index}`);

it.each([
  ['German only', {}],
  ['today', { date: '2026-07-08' }],
  ['no station', { stationIds: [] }],
  ['30 stations', { stationIds: createStationIds(30) }],
  ['the longest texts', createGerman('a'.repeat(80), 'a'.repeat(600))],
])('accepts %s', (_name, fields) => {
  expect(validateFields(fields)).toEqual({});
});

it.each([
  [{ date: '' }, { date: 'invalidDate' }],
  [{ date: '2027-02-29' }, { date: 'invalidDate' }],
  [{ date: '25.07.2026' }, { date: 'invalidDate' }],
  [{ date: '2026-07-07' }, { date: 'pastDate' }],
  [{ date: '2062-07-25' }, { date: 'distantDate' }],
  [createGerman(' ', ''), { 'de.title': 'required', 'de.body': 'required' }],
  [{ texts: { en: { title: 'Marathon', body: '' } } }, { 'en.body': 'required' }],
  [{ texts: { es: { title: '', body: 'Maratón' } } }, { 'es.title': 'required' }],
])('rejects %j with %j', (fields, expected) => {
  expect(validateFields(fields)).toEqual(expected);
});

it('rejects texts that are too long', () => {
  expect(validateFields(createGerman('a'.repeat(81), 'a'.repeat(601)))).toEqual({
    'de.title': 'tooLong',
    'de.body': 'tooLong',
  });
});

it('rejects 31 stations', () => {
  expect(validateFields({ stationIds: createStationIds(31) })).toEqual({
    stationIds: 'tooManyStations',
  });
});

it.each([
  ['03:59', {}],
  ['04:00', { date: 'pastDate' }],
])("at %s gives %j for the previous day's notice", (time, expected) => {
  expect(validateFields({ date: '2026-07-07' }, `2026-07-08T${time}+02:00`)).toEqual(expected);
});
