import { useMutation, useQueryClient } from "@tanstack/react-query"

export type Write<Input> = {
  run(input: Input): void
  busy: boolean
  error: Error | null
}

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
    onSuccess: result => onDone?.(result),
    onError,
    onSettled: () => void client.invalidateQueries(),
  })
  return { run: input => mutate(input), busy: isPending, error }
}
