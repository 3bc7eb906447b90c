import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createMemoryPlatform } from '../../../test/memory-platform';
import { PlatformContext } from '../../platform/platform-context';
import { CameraStep } from './camera-step';

const CAPTURE_MILLISECONDS = 500;
const mockTakePicture = jest.fn();
const mockQueryPermission = jest.fn(async () => {});
let mockIsFocused = true;
let mockIsGranted = true;
let mockCameraProps;

jest.mock('expo-router', () => ({ useIsFocused: () => mockIsFocused }));
jest.mock('../../components/use-layout-size', () => ({ useLayoutSize: () => [{ width: 390, height: 600 }] }));
jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [{ granted: mockIsGranted }, null, mockQueryPermission],
  CameraView(props) {
    mockCameraProps = props;
    jest.requireActual('react').useImperativeHandle(props.ref, () => ({ takePictureAsync: mockTakePicture }));
    return null;
  },
}));

const platform = { ...createMemoryPlatform(), openSettings: jest.fn() };
const onFrame = jest.fn();
const onCapture = jest.fn();
const advanceTime = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

function createElement() {
  return (
    <PlatformContext value={platform}>
      <CameraStep purpose="test" onFrame={onFrame} onCapture={onCapture} onChooseFromGallery={jest.fn()}>
        {null}
      </CameraStep>
    </PlatformContext>
  );
}

async function startCamera() {
  await render(createElement());
  await advanceTime(1000);
  expect(mockTakePicture).not.toHaveBeenCalled();
  await act(() => mockCameraProps.onCameraReady());
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  platform.externalFiles.clear();
  AppState.currentState = 'active';
  mockIsFocused = mockIsGranted = true;
  let isCapturing = false;
  mockTakePicture.mockImplementation(async () => {
    if (isCapturing) throw new Error('iOS rejects overlapping captures.');
    isCapturing = true;
    await new Promise((resolve) => setTimeout(resolve, CAPTURE_MILLISECONDS));
    isCapturing = false;
    const uri = `file:///Camera/${mockTakePicture.mock.calls.length}.jpg`;
    platform.externalFiles.set(uri, Uint8Array.of(1));
    return { uri };
  });
});

afterEach(() => jest.useRealTimers());

test('queues one photo behind a silent frame capture on a double tap', async () => {
  await startCamera();
  await advanceTime(100);
  await fireEvent.press(screen.getByLabelText('Capture photo'));
  await fireEvent.press(screen.getByLabelText('Capture photo'));
  await advanceTime(2 * CAPTURE_MILLISECONDS);

  expect(mockTakePicture.mock.calls.map(([options]) => options.shutterSound)).toEqual([false, true, false]);
  expect(onFrame).toHaveBeenCalledTimes(1);
  expect(onCapture.mock.calls).toEqual([['file:///Camera/2.jpg']]);
  expect([...platform.externalFiles.keys()]).toEqual(['file:///Camera/2.jpg']);
});

test('stops sampling and deletes the frame in progress when the screen loses focus', async () => {
  await startCamera();
  await advanceTime(900);
  mockIsFocused = false;
  await screen.rerender(createElement());
  await advanceTime(5000);

  expect(mockTakePicture).toHaveBeenCalledTimes(2);
  expect(onFrame).toHaveBeenCalledTimes(1);
  expect(platform.externalFiles.size).toBe(0);
});

test('samples only while the app is in the foreground', async () => {
  AppState.currentState = 'background';
  await startCamera();
  await advanceTime(2000);
  expect(mockTakePicture).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  await advanceTime(800);
  expect(onFrame).toHaveBeenCalledTimes(1);
});

test('opens the settings when denied, and queries the permission on return', async () => {
  mockIsGranted = false;
  await render(createElement());
  await fireEvent.press(screen.getByLabelText('Open settings'));
  expect(platform.openSettings).toHaveBeenCalledTimes(1);

  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  handleAppState('active');
  expect(mockQueryPermission).toHaveBeenCalledTimes(1);
});
