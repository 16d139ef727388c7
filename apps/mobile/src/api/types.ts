import type { components } from './schema';

/** The schemas of openapi.yaml by name, such as `Schemas['Booking']`. */
export type Schemas = components['schemas'];
