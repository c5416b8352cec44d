import { screen } from 'expo-router/testing-library';

import { launch, press, type } from '../support/launch';

const count = () => screen.getByTestId('swing-count');

test('acceptance 1, logging swings: +10, +10 and +20 show 40 of 100', async () => {
    const app = await launch();
    expect(screen.getByText('Tap +10 to log your first swings.')).toBeVisible();
    for (const button of ['add-10', 'add-10', 'add-20']) await press(button);
    expect(count()).toHaveTextContent('40');
    expect(screen.getByTestId('swing-goal')).toHaveTextContent('100');
    expect(screen.getByText('60 to go')).toBeVisible();
    await press('tab-games');
    expect(app.pathname()).toBe('/games');
    await press('tab-today');
    await press('swing-goal');
    await type('goal-input', '1,000');
    await press('goal-save');

    await app.relaunch();
    expect(count()).toHaveTextContent('40');
    expect(screen.getByTestId('swing-goal')).toHaveTextContent('1,000');
});
