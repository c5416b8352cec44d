import { createSlice } from '@reduxjs/toolkit';

import { blankDocument } from '../../domain/document';

const slice = createSlice({ name: 'drills', initialState: blankDocument(), reducers: {} });

export const drillsReducer = slice.reducer;
