import { useTranslation } from 'react-i18next';

import { RuleDiagram } from '../../ui/art/rule-diagram';
import { Columns } from '../../ui/layout/columns';
import { ListPanel } from '../../ui/surfaces/panel';
import { CardTypesPanel } from './card-types-panel';
import { RuleStep } from './rule-step';

export function ScatteredRules() {
  const { t } = useTranslation('rules', { keyPrefix: 'scattered' });
  return (
    <Columns
      start={
        <>
          <RuleDiagram name="scattered-play" label={t('arrange.diagram')} />
          <CardTypesPanel />
        </>
      }
      end={
        <ListPanel>
          <RuleStep stepNumber={1} title={t('arrange.title')} body={t('arrange.body')} />
          <RuleStep stepNumber={2} title={t('take.title')} body={t('take.body')} />
          <RuleStep stepNumber={3} title={t('fault.title')} body={t('fault.body')} />
          <RuleStep stepNumber={4} title={t('win.title')} body={t('win.body')} />
        </ListPanel>
      }
    />
  );
}

export function TwoTeamRules() {
  const { t } = useTranslation('rules', { keyPrefix: 'twoTeam' });
  return (
    <Columns
      start={
        <>
          <RuleDiagram name="two-team-play" label={t('arrange.diagram')} />
          <CardTypesPanel />
        </>
      }
      end={
        <ListPanel>
          <RuleStep stepNumber={1} title={t('arrange.title')} body={t('arrange.body')} />
          <RuleStep stepNumber={2} title={t('take.title')} body={t('take.body')} />
          <RuleStep stepNumber={3} title={t('send.title')} body={t('send.body')}>
            <RuleDiagram name="send-card" label={t('send.diagram')} />
          </RuleStep>
          <RuleStep stepNumber={4} title={t('win.title')} body={t('win.body')} />
        </ListPanel>
      }
    />
  );
}
