import { act, renderHook } from '@testing-library/react-native';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';

import { useStartDesign } from './use-start-design';
import { useInitialSource } from './use-start-intake';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
  launchImageLibraryAsync: jest.fn(),
}));

const PICKED_URI = 'file:///ImagePicker/photo.heic';

async function readInitialSource() {
  return (await renderHook(useInitialSource)).result.current;
}

beforeEach(() => jest.clearAllMocks());

test('resumes a pick that outlived the activity, once', async () => {
  getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: PICKED_URI }] });
  await renderHook(useStartDesign);
  expect(router.navigate.mock.calls).toEqual([['/intake']]);
  expect(await readInitialSource()).toEqual({ kind: 'file', uri: PICKED_URI });
  expect(await readInitialSource()).toBeNull();
});

test('opens one picker on a double tap and stays on cancel', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  const { result } = await renderHook(useStartDesign);
  await act(() => {
    result.current.chooseFromGallery();
    result.current.chooseFromGallery();
  });
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  expect(router.navigate).not.toHaveBeenCalled();
});

test('passes a refusal of the gallery on to the intake screen', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  launchImageLibraryAsync.mockRejectedValueOnce(new Error('User rejected permissions'));
  const { result } = await renderHook(useStartDesign);
  await act(() => result.current.chooseFromGallery());
  expect(await readInitialSource()).toEqual({ kind: 'gallery-failure' });
});
