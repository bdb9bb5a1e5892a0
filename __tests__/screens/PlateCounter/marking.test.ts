import { AccessibilityInfo } from 'react-native';
import { screen } from '@testing-library/react-native';

import {
  fillField,
  getButton,
  pressButtons,
  pressControl,
  readFirstPlate,
} from '../../../test/app';
import {
  longPressPhoto,
  renderPhotoCounter,
  tapPhoto,
} from '../../../test/counter';

/** At (300, 100) in the view, inside the first quarter. */
const MARK = { x: 0.75, y: 0.25 };
const TYPED_COUNT = { countMethod: 'typed', rawCount: 168 };

const saveAndReadMarks = async services => {
  await pressButtons('Save');
  return readFirstPlate(services).marks;
};

describe('a tap', () => {
  it('adds a mark at its fraction of the photo', async () => {
    const services = await renderPhotoCounter();

    await tapPhoto(300, 100);

    expect(await saveAndReadMarks(services)).toEqual([MARK]);
  });

  it('removes the mark whose ring it is in', async () => {
    await renderPhotoCounter([MARK]);

    await tapPhoto(308, 100);

    expect(screen.getByText('Tap each colony')).toBeVisible();
  });

  it('adds a mark just outside a ring', async () => {
    await renderPhotoCounter([MARK]);

    await tapPhoto(310, 100);

    expect(screen.getByText('raw 2 × 1 = 2')).toBeVisible();
  });

  it('has different haptics for adding and removing', async () => {
    const { haptics } = await renderPhotoCounter([MARK]);

    await tapPhoto(100, 100);
    await tapPhoto(300, 100);

    expect(haptics.playEffect.mock.calls).toEqual([['added'], ['removed']]);
  });

  it('announces the running count', async () => {
    await renderPhotoCounter([MARK]);

    await tapPhoto(100, 100);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '2',
    );
  });

  it('is refused outside the sector', async () => {
    const services = await renderPhotoCounter([MARK], { sector: 4 });

    await tapPhoto(100, 300);

    expect(screen.getByText(/^Tap inside the sector/)).toBeVisible();
    expect(await saveAndReadMarks(services)).toEqual([MARK]);
  });

  it('is refused for the 1,501st mark', async () => {
    await renderPhotoCounter(Array(1500).fill(MARK));

    await tapPhoto(100, 300);

    expect(screen.getByText(/at most 1,500 marks/)).toBeVisible();
    expect(screen.getByText('raw 1500 × 1 = 1500')).toBeVisible();
  });

  it('cannot remove a hidden mark', async () => {
    const services = await renderPhotoCounter([MARK]);
    await pressButtons('Hide marks');

    await tapPhoto(300, 100);

    expect(await saveAndReadMarks(services)).toEqual([MARK]);
  });

  it('replaces a typed count only after confirmation', async () => {
    await renderPhotoCounter([], TYPED_COUNT);

    await tapPhoto(300, 100);
    await pressButtons('Cancel');

    expect(screen.getByText('raw 168 × 1 = 168')).toBeVisible();
  });
});

it('adds a mark inside another ring on a long press', async () => {
  await renderPhotoCounter([MARK]);

  await longPressPhoto(303, 100);

  expect(screen.getByText('raw 2 × 1 = 2')).toBeVisible();
});

it('cannot clear the marks under a flag', async () => {
  await renderPhotoCounter([MARK], { tntc: true });

  expect(getButton('Clear marks')).toBeDisabled();
});

describe('undo', () => {
  it('cannot discard a count typed after the last mark edit', async () => {
    await renderPhotoCounter();
    await pressButtons('Type the count');

    await fillField(/^Typed count/, '77');

    expect(getButton('Undo')).toBeDisabled();
  });

  it.each([
    ['an addition', () => tapPhoto(100, 100)],
    ['a removal', () => tapPhoto(300, 100)],
    ['"Clear marks"', () => pressButtons('Clear marks')],
  ])('reverts %s', async (_name, editMarks) => {
    const services = await renderPhotoCounter([MARK]);
    await editMarks();

    await pressButtons('Undo');

    expect(await saveAndReadMarks(services)).toEqual([MARK]);
  });
});

describe('saving with no marks', () => {
  it.each([
    ['No colonies', 0],
    ['Still to be counted', null],
  ])('stores "%s" as rawCount %s', async (choice, expected) => {
    const services = await renderPhotoCounter([MARK]);

    await pressButtons('Clear marks', 'Save', choice);

    expect(readFirstPlate(services).rawCount).toBe(expected);
  });

  it('does not offer zero for a sector', async () => {
    await renderPhotoCounter([], { sector: 4 });

    await pressButtons('Save');

    expect(
      screen.getByText(/^Only a whole plate can show no growth/),
    ).toBeVisible();
    expect(screen.queryByText('No colonies')).toBeNull();
  });
});

describe('the outline offer', () => {
  it('opens the outline controls', async () => {
    await renderPhotoCounter();
    await pressControl('radio', 'Half');

    await pressButtons('Adjust');

    expect(screen.getByText('Sector rotation')).toBeVisible();
  });

  it('does not return after counting starts', async () => {
    await renderPhotoCounter();
    await pressControl('radio', 'Half');

    await tapPhoto(300, 100);
    await pressControl('radio', 'Quarter');

    expect(screen.queryByText('Adjust')).toBeNull();
  });
});
