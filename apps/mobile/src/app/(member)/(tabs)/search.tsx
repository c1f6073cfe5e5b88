import { isFederatedAddress, normalizeHandle } from '@shortroll/contracts/users';
import { type ReactNode, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { SearchResults } from '@/components/search/SearchResults';
import { Icon } from '@/components/ui/Icon';
import { StatusView } from '@/components/ui/StatusView';
import { useTheme } from '@/hooks/useTheme';

const SEARCH_DEBOUNCE_MS = 300;

export default function SearchScreen(): ReactNode {
    const { tw, colors } = useTheme();
    const [inputText, setInputText] = useState('');
    const [searchText] = useDebounce(normalizeHandle(inputText), SEARCH_DEBOUNCE_MS);
    const [submittedText, setSubmittedText] = useState('');

    function submitSearch(): void {
        setSubmittedText(normalizeHandle(inputText));
    }

    function renderResults(): ReactNode {
        if (searchText === '') {
            return (
                <StatusView
                    icon="people-outline"
                    title="Find your friends"
                    message="Type a handle, or name@server for someone on another server."
                />
            );
        }
        // A partly typed address names a different server, so a lookup waits for the member.
        if (isFederatedAddress(searchText) && searchText !== submittedText) {
            return (
                <StatusView
                    icon="globe-outline"
                    title={searchText}
                    message="This looks like an address on another server."
                    action={{ label: 'Look up', onPress: submitSearch }}
                />
            );
        }
        return <SearchResults searchText={searchText} />;
    }

    return (
        <View style={tw`flex-1`}>
            <View
                style={tw`mx-4 mb-2 flex-row items-center gap-2 rounded-full bg-surface pl-4 pr-2`}>
                <Icon name="search" size={18} color="secondaryText" />
                <TextInput
                    aria-label="Search by handle"
                    placeholder="Search by handle"
                    placeholderTextColor={colors.secondaryText}
                    value={inputText}
                    onChangeText={setInputText}
                    autoCapitalize="none"
                    autoCorrect={false}
                    clearButtonMode="while-editing"
                    keyboardType="email-address"
                    returnKeyType="search"
                    onSubmitEditing={submitSearch}
                    style={tw`min-h-11 min-w-0 flex-1 text-[17px] text-text`}
                />
            </View>
            <ScrollView
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={tw`grow`}>
                {renderResults()}
            </ScrollView>
        </View>
    );
}
