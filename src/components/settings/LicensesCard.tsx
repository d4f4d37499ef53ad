import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';

const OPEN_FONT_LICENSE = 'SIL Open Font License 1.1 (openfontlicense.org)';
const MIT_LICENSE = 'MIT License (opensource.org/license/mit)';

const LICENSED_WORKS = [
  {
    name: 'Zen Kaku Gothic New',
    usage: 'text',
    copyright: '© 2022 The Zen Kaku Gothic Project Authors',
    license: OPEN_FONT_LICENSE,
  },
  {
    name: 'Barlow Semi Condensed',
    usage: 'numerals',
    copyright: '© 2017 The Barlow Project Authors',
    license: OPEN_FONT_LICENSE,
  },
  {
    name: 'Bravura',
    usage: 'musicSymbols',
    copyright: '© Steinberg Media Technologies GmbH',
    license: OPEN_FONT_LICENSE,
  },
  { name: 'Ionicons', usage: 'icons', copyright: '© 2015-present Ionic', license: MIT_LICENSE },
  {
    name: 'VexFlow',
    usage: 'engraving',
    copyright: '© 2010 Mohit Muthanna Cheppudira',
    license: MIT_LICENSE,
  },
] as const;

export function LicensesCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      {LICENSED_WORKS.map(({ name, usage, copyright, license }, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <View accessible>
            <View style={styles.titleRow}>
              <AppText variant="label" style={styles.name}>
                {name}
              </AppText>
              <AppText variant="captionBold" color="textMuted">
                {t(`settings.about.usages.${usage}`)}
              </AppText>
            </View>
            <AppText variant="caption" color="textMuted">
              {copyright}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {license}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
