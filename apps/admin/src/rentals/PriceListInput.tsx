import { Box, FormHelperText, TextField } from '@mui/material';
import { MAX_PRICE_CENTS, type RentalPrice } from '@traccia/domain/rentals';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

const USUAL_DAY_COUNTS = [1, 2, 3, 4, 5, 6, 7];
const EURO_AMOUNT_PATTERN = /^\d+([.,]\d{0,2})?$/;

/** Accepts a decimal comma or point. Anything else is `NaN`, which the schema refuses. */
function parseCents(text: string): number {
  return EURO_AMOUNT_PATTERN.test(text) ? Math.round(Number(text.replace(',', '.')) * 100) : NaN;
}

/** One field for each rental length: a week's days, and any other that the offer already has. */
export function PriceListInput({ source }: { source: string }): ReactElement {
  const { field, fieldState } = useController({ name: source });
  const prices: RentalPrice[] = field.value;
  const [typedTexts, setTypedTexts] = useState<Record<number, string>>({});
  const dayCounts = new Set([
    ...USUAL_DAY_COUNTS,
    ...[...prices.map(({ dayCount }) => dayCount), ...Object.keys(typedTexts).map(Number)].sort(
      (a, b) => a - b,
    ),
  ]);

  function getText(dayCount: number): string {
    const price = prices.find((entry) => entry.dayCount === dayCount);
    return typedTexts[dayCount] ?? (price ? (price.priceCents / 100).toFixed(2) : '');
  }

  function setText(dayCount: number, text: string): void {
    setTypedTexts({ ...typedTexts, [dayCount]: text });
    const newPrices = prices.filter((price) => price.dayCount !== dayCount);
    if (text !== '') newPrices.push({ dayCount, priceCents: parseCents(text) });
    field.onChange(newPrices.sort((a, b) => a.dayCount - b.dayCount));
  }

  return (
    <>
      <Box display="grid" gridTemplateColumns="repeat(auto-fill, minmax(96px, 1fr))" columnGap={1}>
        {[...dayCounts].map((dayCount) => (
          <TextField
            key={dayCount}
            label={dayCount === 1 ? '1 day' : `${dayCount} days`}
            value={getText(dayCount)}
            onChange={({ target }) => setText(dayCount, target.value.trim())}
            inputRef={dayCount === 1 ? field.ref : undefined}
            error={fieldState.invalid}
            slotProps={{ htmlInput: { inputMode: 'decimal' }, inputLabel: { shrink: true } }}
          />
        ))}
      </Box>
      {fieldState.invalid && (
        <FormHelperText error>
          Give at least one price, each an amount like 34.50 and at most {MAX_PRICE_CENTS / 100}.
        </FormHelperText>
      )}
    </>
  );
}
