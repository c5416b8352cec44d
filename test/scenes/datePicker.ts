const url = '/game?sample=season';

export const scenes = {
    'date-picker': { url, taps: ['date-field'] },
    'date-picker-months': { url, taps: ['date-field', 'calendar-previous', 'calendar-jump'] },
};
