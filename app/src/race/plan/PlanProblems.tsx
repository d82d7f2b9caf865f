import { isBrokenRule, type Plan } from '@rtd/core/race/plan/plan';
import { partition } from 'es-toolkit';
import { Notice } from '../../ui/Notice';
import { wordsFor } from './wording';

export function PlanProblems({ plan }: { plan: Plan }) {
  const [rules, wishes] = partition(plan.problems, isBrokenRule).map((problems) => problems.map(wordsFor).join(' '));
  return (
    <>
      {rules ? <Notice tone="bad" title="No plan was found that keeps every rule" detail={rules} /> : null}
      {wishes ? <Notice tone="warn" title="Not all as you fixed it" detail={wishes} /> : null}
    </>
  );
}
