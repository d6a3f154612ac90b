import { useMutation } from "@tanstack/react-query"
import { useLayoutEffect } from "react"
import { isUnanswered } from "./errors"

export type Write<Input> = {
  run(input: Input): void
  busy: boolean
  error: Error | null
  clearError(): void
}

/** Called only while the component is still there, since they often navigate. */
type Outcomes<Result, Input> = {
  onDone?(result: Result): void
  onError?(error: Error): void
  /** Whether the screen shows the change, which ends the error of a lost answer. */
  tookEffect?(input: Input): boolean
}

/** A change on the server, with its progress and its error. */
export function useWrite<Result, Input = void>(
  send: (input: Input) => Promise<Result>,
  { onDone, onError, tookEffect }: Outcomes<Result, Input> = {}
): Write<Input> {
  const { mutate, reset, isPending, isError, error, variables } = useMutation({
    mutationFn: (input: Input) => send(input),
  })

  const disproved = isError && isUnanswered(error) && tookEffect?.(variables)
  useLayoutEffect(() => {
    if (disproved) reset()
  }, [disproved, reset])

  return {
    run: input =>
      mutate(input, { onSuccess: result => onDone?.(result), onError }),
    busy: isPending,
    error,
    clearError: reset,
  }
}
