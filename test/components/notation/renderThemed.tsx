import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ServicesContext } from '../../../src/context/ServicesContext';
import { ThemeProvider } from '../../../src/context/ThemeContext';
import { i18n } from '../../../src/i18n';
import type { Services } from '../../../src/services/Services';

const services = { getFontScale: () => 1 } as Services;

function Providers({ children }: PropsWithChildren) {
  return (
    <ServicesContext value={services}>
      <ThemeProvider>{children}</ThemeProvider>
    </ServicesContext>
  );
}

export async function renderThemed(element: ReactElement, language = 'en') {
  await i18n.changeLanguage(language);
  render(element, { wrapper: Providers });
}
