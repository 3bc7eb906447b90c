import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { createRegion } from '../src/core/design/defaults';
import { createImagePoint } from '../src/core/geometry/types';
import { useEditor } from '../src/features/editor/editor-context';
import type { EditorStore } from '../src/features/editor/editor-store';
import * as colorStripModule from '../src/features/editor/panels/color-strip';
import { AppProviders } from '../src/features/shell/app-providers';
import { createRoomDesign } from './editor-driver';
import { openTestLibrary } from './library-fixtures';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

let editor: EditorStore;

function EditorProbe() {
  const currentEditor = useEditor();
  useEffect(() => {
    editor = currentEditor;
  });
  return null;
}

async function launchApp(initialUrl = '/') {
  const library = await openTestLibrary();
  await library.saveDesign(await createRoomDesign(library), new Uint8Array(1));
  await renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders platform={library.platform}>
        <EditorProbe />
        {children}
      </AppProviders>
    ),
  });
}

async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

test('every tab opens', async () => {
  await launchApp();
  for (const name of ['Palettes', 'Textures', 'Settings', 'Designs']) {
    await pressControl('tab', name);
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test.each(['/editor', '/missing'])('a link to %s leads to Home', async (url) => {
  await launchApp(url);
  expect(await screen.findByRole('heading', { name: 'Designs' })).toBeOnTheScreen();
});

test('Android’s Back button or VoiceOver’s escape gesture closes a sheet', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp();
  await pressControl('button', 'New design');
  const action = await screen.findByRole('button', { name: 'Use a template' });

  if (Platform.OS === 'android') await act(() => addBackListener.mock.lastCall[1]());
  else await fireEvent(screen.getByLabelText('New design'), 'accessibilityEscape');
  expect(action).not.toBeOnTheScreen();
});

test('a render error shows a toast and keeps the unsaved work', async () => {
  await launchApp();
  await pressControl('button', /^Room, edited/);
  await screen.findByRole('tab', { name: 'Smart select', selected: true });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const brokenColorStrip = jest.spyOn(colorStripModule, 'ColorStrip').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await act(() => {
    const region = createRegion('region-1', 'Hallway', 'brush', {
      kind: 'stroke',
      points: [createImagePoint(9, 9)],
      radius: 9,
    });
    editor.updateContent(({ regions }) => regions.push(region));
    editor.selectRegions([region.id]);
  });
  expect(await screen.findByText('Something went wrong. Your work is kept.')).toBeOnTheScreen();

  brokenColorStrip.mockRestore();
  consoleError.mockRestore();
  await pressControl('button', 'Try again');
  await pressControl('button', 'Continue');
  expect(await screen.findByText(/^Hallway/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});
