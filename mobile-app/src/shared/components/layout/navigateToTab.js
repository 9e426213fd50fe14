/** Pops back to the tab navigator, from any depth, and selects `tabName`. */
export function navigateToTab(navigation, tabName, params) {
  navigation.navigate('Tabs', { screen: tabName, params }, { pop: true });
}
