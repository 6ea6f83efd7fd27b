import { expect, it, vi } from 'vitest';
import { reminders } from '../../src/i18n/text/reminders';

it('names are sorted with no option left to the engine, since Hermes has other defaults for Thai', async () => {
  const { Collator } = Intl;
  const made = vi.spyOn(Intl, 'Collator').mockImplementation(function (...args) {
    return new Collator(...args);
  });
  const { byName } = await import('../../domain/stations/order');
  byName([{ name: 'ก' }, { name: 'ข' }], 'th');
  expect(made).toHaveBeenCalledWith('th', { numeric: true, ignorePunctuation: true, sensitivity: 'variant' });
});

it.each(['pickup', 'dueSoon', 'overdue'])('the %s reminder is still true when Android rings it late', (kind) => {
  for (const { title, body } of [reminders.en[kind], reminders.th[kind]]) {
    expect(body).toContain('{{time}}');
    expect(`${title} ${body}`).not.toMatch(/soon|starts|avoid|ใกล้|ภายใน/);
  }
});
