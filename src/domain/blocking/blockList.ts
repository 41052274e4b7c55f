import { z } from 'zod';

export const blockRuleSchema = z.object({ packageName: z.string(), label: z.string() });

/** One app on the block list. */
export type BlockRule = z.infer<typeof blockRuleSchema>;

export interface InstalledApp extends BlockRule {
  iconUri: string;
}

/** A null `iconUri` marks a listed app that has been uninstalled or has become exempt. */
export interface BlockListItem extends BlockRule {
  iconUri: string | null;
}

export function hasBlockRule(rules: readonly BlockRule[], packageName: string): boolean {
  return rules.some((rule) => rule.packageName === packageName);
}

export function toggleBlockRule(rules: readonly BlockRule[], { packageName, label }: BlockRule): BlockRule[] {
  return hasBlockRule(rules, packageName)
    ? rules.filter((rule) => rule.packageName !== packageName)
    : [...rules, { packageName, label }];
}

/** The apps of `rules` come first; each part is in alphabetical order. */
export function listBlockListItems(
  apps: readonly InstalledApp[],
  rules: readonly BlockRule[],
): BlockListItem[] {
  const collator = new Intl.Collator();
  const unavailableItems = rules
    .filter((rule) => !hasBlockRule(apps, rule.packageName))
    .map((rule) => ({ ...rule, iconUri: null }));
  const items = [...apps, ...unavailableItems].sort((first, second) =>
    collator.compare(first.label, second.label),
  );
  return [
    ...items.filter((item) => hasBlockRule(rules, item.packageName)),
    ...items.filter((item) => !hasBlockRule(rules, item.packageName)),
  ];
}
