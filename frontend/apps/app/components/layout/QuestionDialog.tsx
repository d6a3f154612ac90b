import { useAtom } from "jotai"
import { useEffect } from "react"
import { Alert } from "react-native"
import { questionAtom } from "@/lib/feedback/question"

export function QuestionDialog(): null {
  const [question, setQuestion] = useAtom(questionAtom)

  useEffect(() => {
    if (!question) return
    setQuestion(null)
    Alert.alert(
      question.title,
      question.body,
      [
        { text: question.no, style: "cancel" },
        { text: question.yes, style: "destructive", onPress: question.onYes },
      ],
      { cancelable: true }
    )
  }, [question, setQuestion])

  return null
}
