// Generates both phone projects and checks what can be checked with no compiler.
import './sources';
import './ios';
import './android';
import './widgetRuntime';
