import { createSlice } from '@reduxjs/toolkit';

import { blankDocument } from '../../domain/document';

const slice = createSlice({ name: 'sets', initialState: blankDocument(), reducers: {} });

export const setsReducer = slice.reducer;
