import { configureGlobal } from 'fast-check';

// The same cases on every run. PROPERTY_SEED tries others.
configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 262) });
