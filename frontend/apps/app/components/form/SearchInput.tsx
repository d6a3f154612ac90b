import { LENGTHS } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Icon } from "@/components/base/Icon"
import { SearchIcon } from "@/components/base/icons"
import { Input, type InputProps } from "./Input"

type SearchInputProps = InputProps & { label: string }

export function SearchInput({
  label,
  ...props
}: SearchInputProps): ReactElement {
  return (
    <View className="justify-center">
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxLength={LENGTHS.searchText.max}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        className="min-h-12 pl-10"
        {...props}
      />
      <View className="absolute left-3.5" style={{ pointerEvents: "none" }}>
        <Icon icon={SearchIcon} tone="quiet-ink" />
      </View>
    </View>
  )
}
