import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { HOUR, MINUTE } from '@/domain/lake-time';

import { openApp, webcam } from './open-app';
import { NOW } from '../replies';

const images = () => screen.queryAllByLabelText(/^Webcam picture/, { includeHiddenElements: true });
const sourceOf = (image) => image.props.source[0];

async function imagesOnceThereAre(count) {
  await waitFor(() => expect(images()).toHaveLength(count));
  return images();
}

const finishLoading = (image) =>
  fireEvent(image, 'load', { nativeEvent: { source: { width: 1400, height: 1000 } } });

const gesture = (name, events) => act(() => fireGestureHandler(getByGestureTestId(name), events));

function drag(x, y) {
  const end = { x, y, translationX: x, translationY: y, numberOfPointers: 1 };
  return gesture('drag', [
    { state: 2, x: 0, y: 0 },
    { state: 4, ...end },
    { state: 4, ...end },
    { state: 5, ...end },
  ]);
}

async function openViewer() {
  const replies = await openApp('/lake/biel/webcam/ipsach');
  const [first] = await imagesOnceThereAre(1);
  await finishLoading(first);
  return replies;
}

it('a new picture has a new cache key at the same address, and brings its time with it', async () => {
  const replies = await openViewer();
  replies['/webcams?lakeId=biel'] = [webcam('ipsach', NOW + 3 * MINUTE)];
  await fireEvent.press(screen.getByRole('button', { name: 'Reload' }));

  const [old, fresh] = await imagesOnceThereAre(2);
  expect(sourceOf(fresh).uri).toBe('https://cams.example.org/ipsach.jpg?sig=abc');
  expect(sourceOf(fresh).cacheKey).not.toBe(sourceOf(old).cacheKey);
  expect(screen.getByText('10:20')).toBeOnTheScreen();

  await finishLoading(fresh);
  expect(images()).toEqual([fresh]);
  expect(screen.getByText('10:23')).toBeOnTheScreen();
});

it('a pull reloads, and an error leaves the old picture with its own time', async () => {
  await openViewer();
  await drag(0, 200);
  const [old, fresh] = await imagesOnceThereAre(2);
  await fireEvent(fresh, 'error', { nativeEvent: { error: '404' } });
  expect(images()).toEqual([old]);
  expect(screen.getByText('Webcam unavailable')).toBeOnTheScreen();
  expect(screen.getByText('10:20')).toBeOnTheScreen();
});

it('a picture that does not answer for 20 seconds is unavailable', async () => {
  await openApp('/lake/biel/webcam/ipsach');
  await imagesOnceThereAre(1);
  await act(() => jest.advanceTimersByTime(19_000));
  expect(screen.queryByText('Webcam unavailable')).toBeNull();
  await act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByText('Webcam unavailable')).toBeOnTheScreen();
});

it('stale appears by itself as the hour passes', async () => {
  await openViewer();
  await act(() => jest.advanceTimersByTimeAsync(HOUR + 1));
  expect(screen.getByText('stale')).toBeOnTheScreen();
});

it('a swipe goes to the next webcam, unless the picture is zoomed', async () => {
  await openViewer();
  await gesture('pinch', [
    { state: 2 },
    { state: 4, scale: 1 },
    { state: 4, scale: 2 },
    { state: 5, scale: 2 },
  ]);
  await drag(-200, 0);
  expect(screen.getByText('Lake Biel · 1 of 2')).toBeOnTheScreen();

  await gesture('double-tap', [{ x: 10, y: 10 }]);
  await act(() => jest.advanceTimersByTime(1000));
  await drag(-200, 0);
  expect(await screen.findByText('Lake Biel · 2 of 2')).toBeOnTheScreen();
});
