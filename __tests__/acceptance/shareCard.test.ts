import { screen } from '@testing-library/react-native';

import { lightColors } from '@/theme/colors';

import { getSharedFiles, pressButtons, renderSample } from '../../test/app';
import { decodeImage, findRowsWithColor, isOpaque } from '../../test/images';

const findCard = () =>
  screen.findByRole('img', { name: /^Plate count report/ });

const shareCard = async () => {
  const services = await renderSample();
  await pressButtons('Share');
  await findCard();
  await pressButtons('Share');
  return getSharedFiles(services)[0];
};

describe('check 9: share card', () => {
  it.each([
    ['dilutions', /minus 2: 168, 215\. Kept .*minus 3: 14, 25\. Kept/],
    ['result', /1\.9 times 10 to the power 4 CFU per millilitre/],
    ['rule', /Rule: Weighted mean, based on ISO 7218/],
    ['reminder', /A qualified analyst should check every result/],
  ])('has the %s in its text', async (_section, expected) => {
    await renderSample();

    await pressButtons('Share');

    expect(await findCard()).toHaveAccessibleName(expected);
  });

  it('shares a PNG named after the sample and its date', async () => {
    const { name, content } = await shareCard();

    expect(name).toBe('Raw-milk_2027-01-08.png');
    expect(atob(content).slice(1, 4)).toBe('PNG');
  });

  it('is 1,080 pixels wide', async () => {
    expect(decodeImage((await shareCard()).content).width).toBe(1080);
  });

  it('is opaque', async () => {
    expect(isOpaque(decodeImage((await shareCard()).content))).toBe(true);
  });

  it('draws text in each section', async () => {
    const image = decodeImage((await shareCard()).content);
    const resultRows = findRowsWithColor(image, lightColors.card, 30);
    const keptRows = findRowsWithColor(image, lightColors.accentTint, 30);
    const hasText = (role, top, bottom) =>
      findRowsWithColor(image, lightColors[role]).some(
        y => y > top && y < bottom,
      );

    expect({
      name: hasText('text', 0, resultRows[0]),
      result: hasText('text', resultRows[0], resultRows.at(-1)),
      dilutions: hasText('text', keptRows[0], keptRows.at(-1)),
      rule: hasText('text', keptRows.at(-1), image.height),
      reminder: hasText('textSecondary', image.height - 150, image.height),
    }).toEqual({
      name: true,
      result: true,
      dilutions: true,
      rule: true,
      reminder: true,
    });
  });
});
