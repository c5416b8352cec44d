import { screen } from 'expo-router/testing-library';

import { createAdStandIn } from '../../dev/standIns/ads';
import { launch, press } from '../support/launch';
import { createTestServices } from '../support/services';

const slot = () => screen.queryByTestId('ad-slot', { includeHiddenElements: true });

function BrokenAd() {
    throw new Error('The network’s own code failed');
}

test('the free plan has a banner on History, Games and Progress, and none near the swing buttons', async () => {
    await launch({ services: createTestServices({ AdSlot: createAdStandIn({}) }) });
    expect(slot()).toBeNull();
    for (const tab of ['history', 'games', 'progress']) {
        await press(`tab-${tab}`);
        expect(screen.getByTestId('ad-slot')).toBeVisible();
    }
});

test.each([
    ['is still loading', () => null],
    ['fails', createAdStandIn({ ads: 'fail' })],
    ['throws', BrokenAd],
])('an ad that %s has no height', async (_state, AdSlot) => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await launch({ url: '/games', services: createTestServices({ AdSlot }) });
    logError.mockRestore();
    expect(slot()).toHaveStyle({ height: 0 });
});

test('without an ad network there is no slot', async () => {
    await launch({ url: '/games' });
    expect(slot()).toBeNull();
});
