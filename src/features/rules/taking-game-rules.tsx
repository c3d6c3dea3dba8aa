import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RuleDiagram } from '../../ui/art/rule-diagram';
import { Columns } from '../../ui/layout/columns';
import { DeferredContent } from '../../ui/layout/deferred-content';
import { useLayout } from '../../ui/layout/use-layout';
import { ListPanel } from '../../ui/surfaces/panel';
import { CardTypesPanel } from './card-types-panel';
import { RuleStep } from './rule-step';

interface TakingGameRulesProps {
  messageKey: 'scattered' | 'twoTeam';
  diagramName: 'scattered-play' | 'two-team-play';
  /** Step 3, which is the only one whose subject differs between the games. */
  faultStep: ReactNode;
}

function TakingGameRules({ messageKey, diagramName, faultStep }: TakingGameRulesProps) {
  const { t } = useTranslation('rules', { keyPrefix: messageKey });
  const { isWide } = useLayout();
  return (
    <Columns
      start={
        <>
          <RuleDiagram name={diagramName} label={t('arrange.diagram')} />
          <CardTypesPanel />
        </>
      }
      end={
        <DeferredContent isDeferred={!isWide}>
          <ListPanel>
            <RuleStep stepNumber={1} title={t('arrange.title')} body={t('arrange.body')} />
            <RuleStep stepNumber={2} title={t('take.title')} body={t('take.body')} />
            {faultStep}
            <RuleStep stepNumber={4} title={t('win.title')} body={t('win.body')} />
          </ListPanel>
        </DeferredContent>
      }
    />
  );
}

export function ScatteredRules() {
  const { t } = useTranslation('rules', { keyPrefix: 'scattered.fault' });
  return (
    <TakingGameRules
      messageKey="scattered"
      diagramName="scattered-play"
      faultStep={<RuleStep stepNumber={3} title={t('title')} body={t('body')} />}
    />
  );
}

export function TwoTeamRules() {
  const { t } = useTranslation('rules', { keyPrefix: 'twoTeam.send' });
  return (
    <TakingGameRules
      messageKey="twoTeam"
      diagramName="two-team-play"
      faultStep={
        <RuleStep stepNumber={3} title={t('title')} body={t('body')}>
          <RuleDiagram name="send-card" label={t('diagram')} />
        </RuleStep>
      }
    />
  );
}
