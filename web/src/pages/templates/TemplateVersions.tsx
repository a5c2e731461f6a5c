import { Button, Group, NavLink, Stack } from '@mantine/core';
import { queryOrganisation } from '@shelfroute/client/queries';
import type { Template } from '@shelfroute/core/records/template';
import { colors, radii } from '@shelfroute/core/theme';
import { where } from 'firebase/firestore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { ToneLabel } from '../../components/ToneLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useSession';
import { PhonePreview } from './PhonePreview';

interface TemplateVersionsProps {
  latest: Template;
  onLoad: (version: Template) => void;
}

export function TemplateVersions({ latest, onLoad }: TemplateVersionsProps) {
  const { t } = useTranslation('templates');
  const { formatDate } = useFormatters();
  const [selected, setSelected] = useState(latest);
  const versionsQuery = useLiveQuery(
    queryOrganisation(useSession(), 'templates', where('template_id', '==', latest.template_id)),
  );

  return (
    <Group align="stretch" wrap="nowrap" gap="xl">
      <Stack flex={1} justify="space-between">
        <Stack gap="xs" mah={480} style={{ overflowY: 'auto' }}>
          <QueryBoundary query={versionsQuery}>
            {(versions) =>
              versions
                .toSorted((first, second) => second.version - first.version)
                .map((version) => (
                  <NavLink
                    key={version.id}
                    component="button"
                    styles={{ description: { color: colors.muted, opacity: 1 } }}
                    flex="none"
                    bdrs={radii.control}
                    active={version.id === selected.id}
                    label={t('version', { version: version.version })}
                    description={`${formatDate(version.created_at, 'withYear')} · ${t('questionCount', { count: version.questions.length })}`}
                    rightSection={
                      version.is_latest && (
                        <ToneLabel tone="success">{t('versions.current')}</ToneLabel>
                      )
                    }
                    onClick={() => setSelected(version)}
                  />
                ))
            }
          </QueryBoundary>
        </Stack>
        <Button variant="default" onClick={() => onLoad(selected)}>
          {t('versions.load', { version: selected.version })}
        </Button>
      </Stack>
      <PhonePreview key={selected.id} title={selected.title} questions={selected.questions} />
    </Group>
  );
}
