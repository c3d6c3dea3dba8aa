import { createTestDatabase } from '../../test/test-database';
import { GENERAL_SETTINGS } from '../domain/settings';
import { settingsTable } from './schema/settings';
import { readSettings, writeSettings } from './settings';

test('a new database has the default settings', async () => {
  const { database } = await createTestDatabase();
  expect(readSettings(database, GENERAL_SETTINGS)).toEqual({
    dailyGoal: 10,
    reminderTime: null,
    seasonalDecor: true,
    noVoicingMarks: false,
    textScale: 1,
    isVoiceEnabled: true,
    language: 'system',
  });
});

test.each(['15', '"twenty"', '{not json'])(
  'the invalid stored goal %s resets only itself',
  async (valueJson) => {
    const { database } = await createTestDatabase();
    writeSettings(database, GENERAL_SETTINGS, { reminderTime: '19:30' });
    database
      .insert(settingsTable)
      .values({ section: 'general', key: 'dailyGoal', valueJson })
      .run();
    expect(readSettings(database, GENERAL_SETTINGS)).toMatchObject({
      dailyGoal: 10,
      reminderTime: '19:30',
    });
  },
);
