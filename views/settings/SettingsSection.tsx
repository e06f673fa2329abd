import type {ReactNode} from 'react';
import {SectionTitle} from '../../components/SectionTitle';
import {SettingsGroup} from '../../components/SettingsRow';

export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <SettingsGroup>{children}</SettingsGroup>
    </>
  );
}
