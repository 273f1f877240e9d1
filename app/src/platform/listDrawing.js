export function drawListsPromptly() {}
