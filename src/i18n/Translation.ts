import type { en } from './en';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type WithoutPlurals<Resource> = {
  [Key in keyof Resource as WithoutPluralSuffix<Key>]: Resource[Key] extends string
    ? string
    : WithoutPlurals<Resource[Key]>;
};

/**
 * The Japanese counterpart of an English section. Its plural keys have no suffix, because Hermes
 * lacks `Intl.PluralRules` and i18next then applies the English rule to every language.
 */
export type Translation<Section extends keyof typeof en> = WithoutPlurals<(typeof en)[Section]>;
