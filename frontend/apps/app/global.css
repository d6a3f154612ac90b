@import "tailwindcss";
@import "uniwind";

@theme {
  /* A phone picks a weight by family name, so each weight is its own family. */
  --font-regular: "Inter-Regular";
  --font-medium: "Inter-Medium";
  --font-strong: "Inter-SemiBold";

  --text-tab: 0.6875rem;
  --text-tab--line-height: 1rem;
  --text-small: 0.8125rem;
  --text-small--line-height: 1.125rem;
  --text-control: 0.875rem;
  --text-control--line-height: 1.25rem;
  --text-body: 0.9375rem;
  --text-body--line-height: 1.375rem;
  --text-header: 1.0625rem;
  --text-header--line-height: 1.5rem;
  --text-title: 1.25rem;
  --text-title--line-height: 1.75rem;

  /* In pixels, so that large text gets more room and not wider margins. */
  --spacing: 4px;
  --radius-md: 6px;
}

@layer theme {
  :root {
    @variant light {
      --color-page: #ffffff;
      --color-ink: #09090b;
      --color-quiet: #f4f4f5;
      --color-quiet-ink: #63636b;
      --color-line: #e4e4e7;
      --color-main: #18181b;
      --color-main-ink: #fafafa;
      --color-thanks: #fef3c7;
      --color-thanks-ink: #92400e;
      --color-danger: #dc2626;
      --color-scrim: #00000080;
    }

    @variant dark {
      --color-page: #09090b;
      --color-ink: #fafafa;
      --color-quiet: #27272a;
      --color-quiet-ink: #a1a1aa;
      --color-line: #303036;
      --color-main: #fafafa;
      --color-main-ink: #18181b;
      --color-thanks: #3a2a0a;
      --color-thanks-ink: #fcd34d;
      --color-danger: #f87171;
      --color-scrim: #000000b3;
    }
  }
}
