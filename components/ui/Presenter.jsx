import {create} from 'zustand';

const usePresented = create(() => ({shown: []}));
let lastKey = 0;

/** Shows a dialog from outside React. It gets `onDone(answer)`, which closes it and settles the promise. */
export function present(Component, props) {
    return new Promise((resolve) => {
        const key = ++lastKey;
        function onDone(answer) {
            usePresented.setState(({shown}) => ({shown: shown.filter((other) => other.key !== key)}));
            resolve(answer);
        }
        usePresented.setState(({shown}) => ({shown: [...shown, {key, Component, props: {...props, onDone}}]}));
    });
}

/** Closes what `present` opened, as if the user had cancelled. */
export function dismissPresented() {
    for (const {props} of usePresented.getState().shown) props.onDone();
}

export function Presenter() {
    return usePresented().shown.map(({key, Component, props}) => <Component key={key} {...props} />);
}
