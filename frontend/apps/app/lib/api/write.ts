import { useMutation, useQueryClient } from "@tanstack/react-query"
import { afterPaint } from "@/lib/platform/afterPaint"

export type Write<Input> = {
  run(input: Input): void
  busy: boolean
  error: Error | null
}

/** Called only while the component is still there, since they often navigate. */
type Outcomes<Result> = {
  onDone?(result: Result): void
  onError?(error: Error): void
}

/** A change on the server. Whatever comes of it, what is on screen is refetched. */
export function useWrite<Result, Input = void>(
  send: (input: Input) => Promise<Result>,
  { onDone, onError }: Outcomes<Result> = {}
): Write<Input> {
  const client = useQueryClient()
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => send(input),
    onSettled: () => void afterPaint(() => void client.invalidateQueries()),
  })
  return {
    run: input =>
      mutate(input, { onSuccess: result => onDone?.(result), onError }),
    busy: isPending,
    error,
  }
}
