export type Tier = 'free' | 'advanced';
