import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLanguageChoice } from '@/stores/language';
import stored from './format-1.json';

test('device storage of format 1 opens with its language', async () => {
  await AsyncStorage.setItem('v1/language', JSON.stringify(stored['v1/language']));

  await useLanguageChoice.persist.rehydrate();

  expect(useLanguageChoice.getState().choice).toBe('ja');
});
